:root {
  color-scheme: light dark;
  --background: #f4f6fa; --surface: #ffffff; --border: #e2e8f0; --text: #0f172a; --text-secondary: #526077;
  --action: #006fb0; --on-action: #ffffff; --success: #047857; --success-tint: #dcf7ec;
  --warning: #92400e; --warning-tint: #fef3c7; --danger: #b91c1c; --danger-tint: #fee7e7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1220; --surface: #141f33; --border: #25344f; --text: #f1f5f9; --text-secondary: #a3b1c6;
    --action: #4cc3f5; --on-action: #06233a; --success: #5ee0b0; --success-tint: #0e3a30;
    --warning: #fcd34d; --warning-tint: #3d2f0c; --danger: #fca5a5; --danger-tint: #451a1e;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100dvh;
  background: var(--background); color: var(--text); font: 15px/1.4 system-ui, sans-serif;
}
main {
  display: flex; flex: 1; flex-direction: column; gap: 16px; width: 100%; max-width: 420px; margin: 0 auto;
  padding: 24px 16px max(24px, env(safe-area-inset-bottom));
}
h1 { font-size: 28px; line-height: 1.2; }
h2 { font-size: 16px; font-weight: 600; overflow-wrap: anywhere; }
.test-notice {
  padding: 10px 16px; background: var(--warning-tint); color: var(--warning);
  font-size: 13px; font-weight: 600; text-align: center;
}
.overline { color: var(--text-secondary); font-size: 11px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; }
.summary { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.total {
  display: flex; align-items: baseline; justify-content: space-between; margin-top: 12px; padding-top: 12px;
  border-top: 1px solid var(--border); color: var(--text-secondary);
}
.total strong { color: var(--text); font-size: 28px; }
.card { display: grid; gap: 28px; padding: 20px; border-radius: 20px; background: linear-gradient(135deg, #22508f, #12294f); }
.card .overline { color: #b9cbe8; }
.chip { width: 42px; height: 32px; border-radius: 7px; background: #ffc93c; }
.card-details { display: flex; justify-content: space-between; color: #ffffff; font-size: 19px; letter-spacing: 2px; }
.outcome { padding: 16px; border-radius: 16px; font-size: 16px; font-weight: 600; }
.paid { background: var(--success-tint); color: var(--success); }
.declined { background: var(--danger-tint); color: var(--danger); }
.expired { background: var(--warning-tint); color: var(--warning); }
.actions { display: grid; gap: 12px; margin-top: auto; }
.button {
  display: grid; place-items: center; min-height: 52px; padding: 8px 16px; border: 0; border-radius: 14px;
  font: 600 16px system-ui, sans-serif; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.8; }
.primary { background: var(--action); color: var(--on-action); }
.secondary { background: var(--danger-tint); color: var(--danger); }
.hint { color: var(--text-secondary); font-size: 13px; text-align: center; }
