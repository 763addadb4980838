import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { AppError } from '../../platform/index.ts';
import type { Attempt } from './layout.ts';

export const sendPage = (reply: FastifyReply, page: string) =>
  reply.type('text/html; charset=utf-8').send(page);

interface FormPage<Context, Form> {
  /** Checks the address, on showing the form and again on posting it. */
  open(request: FastifyRequest): Promise<Context>;
  /** Where to go instead, if there is no need to show the form. */
  skip?(context: Context, reply: FastifyReply): Promise<string | undefined>;
  view(context: Context, attempt: Attempt): string;
  form: z.ZodType<Form>;
  /** An `invalid` error shows the form again, with its message. */
  submit(context: Context, form: Form, reply: FastifyReply): Promise<unknown>;
}

export function formPage<Context, Form>(
  app: FastifyInstance,
  path: string,
  { open, skip, view, form, submit }: FormPage<Context, Form>,
) {
  app.get(path, async (request, reply) => {
    const context = await open(request);
    const elsewhere = await skip?.(context, reply);
    if (elsewhere) return reply.redirect(elsewhere);
    return sendPage(reply, view(context, {}));
  });

  app.post<{ Body: Attempt['typed'] }>(path, async (request, reply) => {
    const site = request.headers['sec-fetch-site'];
    if (site === 'cross-site' || site === 'same-site')
      throw new AppError('not_permitted', 'This form came from another site.');
    const context = await open(request);
    const showAgain = (error: Attempt['error']) =>
      sendPage(
        reply.status(400),
        view(context, { typed: request.body, error }),
      );

    const { data, error } = form.safeParse(request.body);
    if (error) {
      const fields = error.issues.map(({ path, message }) => [
        path[0],
        message,
      ]);
      return showAgain({ message: '', fields: Object.fromEntries(fields) });
    }
    return submit(context, data, reply).catch((error) => {
      if (error instanceof AppError && error.code === 'invalid')
        return showAgain(error);
      throw error;
    });
  });
}
