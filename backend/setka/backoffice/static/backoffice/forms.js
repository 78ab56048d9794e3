// Shows progress on the pressed button and ignores a second submission while the first is in flight.
const SUBMISSION_TIMEOUT_MS = 30_000;

document.addEventListener('submit', (event) => {
  const { target: form, submitter } = event;
  if (form.method !== 'post' || !submitter) return;
  if (form.querySelector('[aria-busy]')) {
    event.preventDefault();
    return;
  }
  submitter.setAttribute('aria-busy', 'true');
  // The page stays open if the user stops the request.
  setTimeout(() => submitter.removeAttribute('aria-busy'), SUBMISSION_TIMEOUT_MS);
});

// A preview describes the submitted values, so editing a value removes it.
document.addEventListener('input', (event) => {
  const previewId = event.target.form?.dataset.preview;
  if (previewId) document.getElementById(previewId)?.remove();
});
