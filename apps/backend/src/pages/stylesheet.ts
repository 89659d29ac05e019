/** The colours are the app's, from LOOK.md. */
export const STYLESHEET = `
:root {
  color-scheme: dark;
  --page: #0b0d10; --card: #141820; --border: #262b36;
  --text: #f5f7fa; --muted: #a3a9b4; --accent: #5ab8ff; --danger: #ff8a80;
}
* { box-sizing: border-box; }
html { background: linear-gradient(#101a54, var(--page) 20rem) no-repeat var(--page); }
body {
  max-width: 42rem; margin: 0 auto; padding: 1.25rem;
  color: var(--text); font: 1rem/1.6 Inter, system-ui, sans-serif; overflow-wrap: break-word;
}
header { color: var(--accent); font-weight: 800; letter-spacing: 0.14em; text-transform: uppercase; }
h1 { margin: 2rem 0 0.75rem; font-size: 1.875rem; line-height: 1.2; }
h2 { margin: 2rem 0 0.5rem; padding-left: 0.75rem; border-left: 4px solid var(--accent); font-size: 1.25rem; line-height: 1.3; }
p { margin: 0.75rem 0; }
ul { padding-left: 1.25rem; }
li + li, dd + dt { margin-top: 0.75rem; }
dt, label { display: block; font-weight: 600; }
dd { margin: 0; }
dd, .hint { color: var(--muted); }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
.lead { font-size: 1.125rem; }
dl, form { margin: 1rem 0; padding: 1rem; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
input, button { width: 100%; min-height: 52px; padding: 0.5rem 1rem; border-radius: 12px; font: inherit; }
input { margin-top: 0.25rem; border: 1px solid var(--muted); background: var(--page); color: inherit; }
input[aria-invalid='true'] { border: 2px solid var(--danger); }
button { border: 0; background: var(--accent); color: var(--page); font-weight: 700; cursor: pointer; }
button:active { opacity: 0.8; }
button.danger { background: var(--danger); }
.field { margin-bottom: 1rem; }
.error { margin: 0.25rem 0 0.75rem; color: var(--danger); font-weight: 600; }
footer { margin-top: 2.5rem; padding-top: 0.5rem; border-top: 1px solid var(--border); }
nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; }
nav a, form a { display: inline-flex; align-items: center; min-height: 44px; }
`;
