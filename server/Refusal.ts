import type {z} from 'zod';

/** A request that the server will not carry out. The app shows its message as it is. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

export function describeProblem({issues: [issue]}: z.ZodError): string {
  return issue.path.length
    ? `${issue.path.join('.')}: ${issue.message}`
    : issue.message;
}

export function parseRequest<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Refusal(400, describeProblem(result.error));
  }
  return result.data;
}
