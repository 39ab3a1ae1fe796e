import { zodResolver } from '@hookform/resolvers/zod';
import {
  sessionDetailsSchema,
  sessionMinutes,
  type Session,
  type SessionDetails,
  type TypedSessionDetails,
} from '@rackside/domain/session';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFormat } from '@/hooks/useFormat';

export type SessionForm = UseFormReturn<TypedSessionDetails, unknown, SessionDetails>;

export function useSessionForm(session: Session): SessionForm {
  const format = useFormat();
  const { name, date, recovery, soreness, notes } = session;
  const minutes = sessionMinutes(session);
  return useForm({
    resolver: zodResolver(sessionDetailsSchema(minutes)),
    defaultValues: { name, date, recovery, soreness, notes, minutes: format.input(minutes) },
  });
}
