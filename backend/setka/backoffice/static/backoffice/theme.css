/* The app's colour tokens, and their application to Unfold's layout. Unlayered rules override Unfold's utilities. */

:root {
  --background: #f4f6fa;
  --surface: #ffffff;
  --surface-muted: #edf1f7;
  --border: #e2e8f0;
  --input-border: #8391a7;
  --text: #0f172a;
  --text-secondary: #526077;
  --header-gradient: linear-gradient(160deg, #1b3b6f, #12294f);
  --pass-gradient: linear-gradient(135deg, #22508f, #12294f);
  --on-header: #ffffff;
  --on-header-secondary: #b9cbe8;
  --on-header-muted: #ffffff24;
  --accent: #ffc93c;
  --on-accent: #12294f;
  --action: #006fb0;
  --on-action: #ffffff;
  --action-tint: #e1f3fc;
  --selected: #1b3b6f;
  --on-selected: #ffffff;
  --success: #047857;
  --success-tint: #dcf7ec;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee7e7;
  --level-0: #0d9488;
  --level-1: #0284c7;
  --level-2: #7c3aed;
  --level-3: #ea580c;
}

@media screen {
  .dark {
    color-scheme: dark;
    --background: #0a1220;
    --surface: #141f33;
    --surface-muted: #1d2b44;
    --border: #25344f;
    --text: #f1f5f9;
    --text-secondary: #a3b1c6;
    --action: #4cc3f5;
    --on-action: #06233a;
    --action-tint: #10344d;
    --selected: #dce8fa;
    --on-selected: #12294f;
    --success: #5ee0b0;
    --success-tint: #0e3a30;
    --warning: #fcd34d;
    --warning-tint: #3d2f0c;
    --danger: #fca5a5;
    --danger-tint: #451a1e;
    --level-0: #2dd4bf;
    --level-1: #38bdf8;
    --level-2: #a78bfa;
    --level-3: #fb923c;
  }

  :root.dark {
    --header-gradient: linear-gradient(160deg, #16305b, #0e1f3d);
  }
}

#main {
  background: var(--background);
}

#nav-sidebar {
  border: 0;
}

#nav-sidebar-inner {
  background: var(--header-gradient);
  color: var(--on-header-secondary);
}

#nav-sidebar-inner > div {
  border-color: var(--on-header-muted);
}

#nav-sidebar-inner > :first-child {
  margin-bottom: 12px;
}

#nav-sidebar-apps h2 {
  margin-block: 8px 0;
  color: var(--on-header-secondary);
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

#nav-sidebar-apps a {
  color: var(--on-header);
}

#nav-sidebar-apps a:is(:hover, .active) {
  background: var(--on-header-muted);
}

#nav-sidebar-apps a.active {
  color: var(--accent);
}

@media (pointer: fine) {
  #nav-sidebar-apps a {
    height: 34px;
  }
}

#changelist .grow > :has(+ #changelist-form),
#result_list,
.change-form fieldset > div:last-child {
  background-color: var(--surface);
}

#content-main .form-row :is(input, select, textarea):not([aria-invalid], :checked) {
  border-color: var(--input-border);
  color: var(--text);
}

.change-form fieldset h2 {
  padding-inline: 0;
  background: none;
  font-size: 16px;
}

#result_list tbody th a {
  color: var(--action);
}

.change-form #content-main {
  max-width: 900px;
}

:is(a, button, summary):focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

#changelist-actions > div {
  --text: var(--on-header);
  background: var(--pass-gradient);
}

/* Below this width Unfold displays each row as a card, and labels its first cell as if it were a checkbox. */
@media (max-width: 1023px) {
  #result_list tbody :is(td, th)::before {
    text-transform: none;
  }

  #result_list tbody td:first-child:not(.action-checkbox)::before,
  #result_list tbody td:empty {
    display: none;
  }
}

@media print {
  #nav-sidebar,
  .button-row {
    display: none;
  }
}
