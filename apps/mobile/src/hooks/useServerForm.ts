import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type ServerForm<Values extends FieldValues, Request> = Pick<
  UseFormReturn<Values, unknown, Request>,
  'control' | 'getValues' | 'setFocus'
> & {
  submit: () => void;
  isBusy: boolean;
  /** Why the last request failed, in words fit to show. */
  refusal: string | undefined;
};

/** A form that only the server can accept. Whatever it answers, what was typed stays. */
export function useServerForm<Values extends FieldValues, Request extends FieldValues>(
  schema: z.ZodType<Request, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  send: (request: Request) => Promise<unknown>,
): ServerForm<Values, Request> {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting: isBusy, errors } = formState;

  const sendIfValid = handleSubmit((request) =>
    send(request).catch(({ message }: Error) => setError('root', { message })),
  );
  const submit = (): void => {
    if (!isBusy) void sendIfValid();
  };

  return { control, getValues, setFocus, submit, isBusy, refusal: errors.root?.message };
}
