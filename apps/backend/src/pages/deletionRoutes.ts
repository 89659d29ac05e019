import { ERROR_STATUS, emailCodeSchema } from '@tokkun/contract';
import type { Handler } from 'hono';
import { z } from 'zod';

import { deleteAccount } from '../account/deleteAccount';
import { canonicalEmailSchema } from '../account/emailAddress';
import { redeemCode, requestCode } from '../auth/emailCodes';
import { getClientAddress } from '../http/clientAddress';
import { toApiError } from '../http/errors';
import { logErrorCause, type Api } from '../http/shell';
import type { Services } from '../services';
import { renderConfirmationPage, renderDeletedPage, renderRequestPage } from './deletionPages';
import { EMPTY_FORM, type FormState } from './form';
import { pageHeaders, type Html } from './layout';
import { describeSite } from './site';

const requestSchema = z.object({ email: canonicalEmailSchema });
const confirmationSchema = requestSchema.extend({ code: emailCodeSchema });

interface FormOptions<Input> {
  schema: z.ZodType<Input>;
  renderForm(form: FormState): Html;
  submit(input: Input, clientAddress: string): Promise<void>;
  renderSuccess(form: FormState): Html;
}

/** Every failure, a rate limit included, renders the form again with the submitted values. */
function createFormHandler<Input>(
  { limits, logger, settings }: Services,
  { schema, renderForm, submit, renderSuccess }: FormOptions<Input>,
): Handler {
  return async (c) => {
    const body = new URLSearchParams(await c.req.text());
    const values = { email: body.get('email') ?? '', code: body.get('code') ?? '' };
    const input = schema.safeParse(values);
    if (!input.success) {
      const errors = Object.fromEntries(
        input.error.issues.map(({ path, message }) => [path[0], message]),
      );
      return c.html(renderForm({ values, errors }), 400);
    }
    try {
      const clientAddress = getClientAddress(c, settings);
      await limits.requestsPerClient.spend(clientAddress);
      await submit(input.data, clientAddress);
      return c.html(renderSuccess({ values, errors: {} }));
    } catch (cause) {
      const error = toApiError(cause);
      logErrorCause(c, error, logger);
      const errors = { [error.code === 'invalid_code' ? 'code' : 'form']: error.message };
      return c.html(renderForm({ values, errors }), ERROR_STATUS[error.code], error.headers);
    }
  };
}

export function addDeletionPages(api: Api, services: Services): void {
  const site = describeSite(services.settings);

  const handleRequest = createFormHandler(services, {
    schema: requestSchema,
    renderForm: (form) => renderRequestPage(site, form),
    submit: ({ email }, clientAddress) =>
      requestCode(services, { email, purpose: 'delete-account', clientAddress }),
    renderSuccess: (form) => renderConfirmationPage(site, form),
  });

  const handleConfirmation = createFormHandler(services, {
    schema: confirmationSchema,
    renderForm: (form) => renderConfirmationPage(site, form),
    async submit(input, clientAddress) {
      const userId = await redeemCode(services, {
        ...input,
        purpose: 'delete-account',
        clientAddress,
      });
      await deleteAccount(services, userId);
    },
    renderSuccess: () => renderDeletedPage(site),
  });

  api.use('/account/delete/*', pageHeaders);
  api.get('/account/delete', (c) => c.html(renderRequestPage(site, EMPTY_FORM)));
  api.post('/account/delete', handleRequest);
  api.get('/account/delete/confirm', (c) => c.html(renderConfirmationPage(site, EMPTY_FORM)));
  api.post('/account/delete/confirm', handleConfirmation);
}
