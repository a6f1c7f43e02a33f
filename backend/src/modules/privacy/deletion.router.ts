import { emailSchema, verifyCodeSchema } from '@afterglow/contract/accounts';
import type { Language } from '@afterglow/contract/core';
import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { AppError, parseInput, toAppError } from '../../errors';
import { createRateLimiters, PRODUCTION_RATE_LIMITS } from '../../middlewares/rateLimits';
import { getPageLanguage, sendPage, type Page } from '../../pages';
import { consumeEmailCode, deleteAccount, findUserIdByEmail, sendEmailCode } from '../accounts';
import {
  buildCodePage,
  buildEmailPage,
  buildResultPage,
  CODE_FORM_PATH,
  EMAIL_FORM_PATH,
  type FormState,
} from './deletion.pages';

const submittedFormSchema = z.object({ email: z.string() }).catch({ email: '' });

/** Shows the form again with the error and the address that was typed. */
function createFormErrorHandler(
  { logger }: ServerContext,
  buildFormPage: (language: Language, state: FormState) => Page,
): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code: errorCode } = toAppError(error, logger);
    const { email } = submittedFormSchema.parse(request.body);
    sendPage(
      response.status(status),
      buildFormPage(getPageLanguage(request), { email, errorCode }),
    );
  };
}

export function createDeletionRouter(context: ServerContext): Router {
  const limitRate = createRateLimiters(context, PRODUCTION_RATE_LIMITS).signIn;

  const sendCode: RequestHandler = async (request, response) => {
    const language = getPageLanguage(request);
    const email = parseInput(emailSchema, submittedFormSchema.parse(request.body).email);
    await sendEmailCode(context, { email, language, purpose: 'accountDeletion' });
    sendPage(response, buildCodePage(language, { email }));
  };

  const confirmDeletion: RequestHandler = async (request, response) => {
    const { data: form } = verifyCodeSchema.safeParse(request.body);
    if (!form) throw new AppError('invalid_code');
    await consumeEmailCode(context, { ...form, purpose: 'accountDeletion' });
    // Only a visitor who has proved that the address is theirs learns whether it has an account.
    const userId = await findUserIdByEmail(context.db, form.email);
    if (userId) await deleteAccount(context, userId);
    sendPage(response, buildResultPage(getPageLanguage(request), userId ? 'deleted' : 'noAccount'));
  };

  return Router()
    .get([EMAIL_FORM_PATH, CODE_FORM_PATH], (request, response) =>
      sendPage(response, buildEmailPage(getPageLanguage(request), {})),
    )
    .use(EMAIL_FORM_PATH, express.urlencoded({ limit: '4kb' }))
    .post(EMAIL_FORM_PATH, limitRate, sendCode, createFormErrorHandler(context, buildEmailPage))
    .post(
      CODE_FORM_PATH,
      limitRate,
      confirmDeletion,
      createFormErrorHandler(context, buildCodePage),
    );
}
