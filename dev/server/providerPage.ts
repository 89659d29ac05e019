import { html } from 'hono/html';

/** Asks who is signing in, then repeats the authorization request with the answer added. */
export async function providerPage(query: URLSearchParams): Promise<string> {
  const hidden = [...query].map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  const page = await html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>Local ID</title>
      <style>
        form {
          display: grid;
          gap: 12px;
          max-width: 320px;
          margin: 15vh auto;
          font: 16px system-ui;
        }
        input,
        button {
          padding: 12px;
          font: inherit;
        }
      </style>
      <form>
        <h1>Local ID</h1>
        <p>This provider runs on your computer and accepts any address.</p>
        ${hidden}
        <label for="email">E-mail</label>
        <input id="email" name="email" type="email" required autofocus />
        <button>Continue</button>
        <button name="cancel" formnovalidate>Cancel</button>
      </form>
    </html>`;
  return page.toString();
}
