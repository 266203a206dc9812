import { useForm, type UseFormReturn } from 'react-hook-form';
import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';

export interface PersonFormValues {
  name: string;
  calledName: string;
  kind: Schemas['Person']['kind'];
  bio: string;
  photo: MediaItem | null;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: boolean;
  isPetCardEnabled: boolean;
}

export function usePersonForm(initialValues: Partial<Schemas['Profile']>): UseFormReturn<PersonFormValues> {
  const {
    name = '',
    kind = 'placeholder',
    bio = '',
    photo = null,
    birthDate = null,
    deathDate = null,
    isDeceased = false,
    isPetCardEnabled = false,
  } = initialValues;
  const calledName = initialValues.calledName ?? '';
  return useForm<PersonFormValues>({
    defaultValues: { name, calledName, kind, bio, photo, birthDate, deathDate, isDeceased, isPetCardEnabled },
  });
}

/** The API does not accept `kind` "member", so that value is omitted. */
export function buildPersonChanges({ photo, kind, ...values }: PersonFormValues): RequestBody<'updatePerson'> {
  const isDeceased = kind === 'memorial' || (kind !== 'child' && values.isDeceased);
  return {
    ...values,
    calledName: values.calledName.trim() || null,
    kind: kind === 'member' ? undefined : kind,
    isDeceased,
    deathDate: isDeceased ? values.deathDate : null,
    photoId: photo?.id ?? null,
  };
}

export function buildPersonInput(values: PersonFormValues): RequestBody<'createPerson'> {
  const changes = buildPersonChanges(values);
  return { ...changes, name: values.name, kind: changes.kind ?? 'placeholder' };
}
