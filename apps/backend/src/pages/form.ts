import { html } from 'hono/html';

import type { Html } from './layout';

const FIELDS = {
  email: { label: 'E-mail', type: 'email', inputMode: 'email', autocomplete: 'email' },
  code: { label: 'Code', type: 'text', inputMode: 'numeric', autocomplete: 'one-time-code' },
};
type FieldName = keyof typeof FIELDS;

export interface FormState {
  values: Partial<Record<FieldName, string>>;
  /** `form` is an error that belongs to no field. */
  errors: Partial<Record<FieldName | 'form', string>>;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

export function renderError(name: FieldName | 'form', { errors }: FormState): Html | undefined {
  if (!errors[name]) return undefined;
  return html`<p class="error" id="${name}-error" role="alert">${errors[name]}</p>`;
}

export function renderField(name: FieldName, form: FormState): Html {
  const { label, type, inputMode, autocomplete } = FIELDS[name];
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      inputmode="${inputMode}"
      autocomplete="${autocomplete}"
      value="${form.values[name]}"
      required
      ${form.errors[name] && html`aria-invalid="true" aria-describedby="${name}-error" autofocus`}
    />
    ${renderError(name, form)}
  </div>`;
}
