import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { PersonFormValues } from '../../hooks/people/usePersonForm';
import { getCalledName } from '../../shared/names.generated';
import { PhotoField } from '../media/PhotoField';
import {
  Card,
  FormTextField,
  describeDateProblem,
  ListGroup,
  Notice,
  PartialDateField,
  SelectField,
  SwitchRow,
} from '../ui';

type FormControl = Control<PersonFormValues>;

interface PersonFieldsProps {
  control: FormControl;
  /** The selectable values of `kind`. If omitted, `kind` is not editable. */
  kinds?: readonly ('placeholder' | 'child' | 'memorial')[];
  /** Shown below the `kind` field. */
  kindWarning?: string;
  /** If true, the photo and bio fields are rendered. */
  isDetailed?: boolean;
}

function LifeDateField({ control, name }: { control: FormControl; name: 'birthDate' | 'deathDate' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: (date) => describeDateProblem(t, date) }}
      render={({ field, fieldState }) => (
        <PartialDateField
          label={t(`people.form.${name}`)}
          hint={t('people.form.dateHint')}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

function FormSwitch({ control, name }: { control: FormControl; name: 'isDeceased' | 'isPetCardEnabled' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <SwitchRow title={t(`people.form.${name}`)} value={field.value} onChange={field.onChange} />
        )}
      />
    </ListGroup>
  );
}

export function PersonFields({ control, kinds, kindWarning, isDetailed }: PersonFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [name, kind, isDeceased] = useWatch({ control, name: ['name', 'kind', 'isDeceased'] });
  const isDeathOptional = kind === 'placeholder' || kind === 'pet';
  const kindOptions = kinds?.map((value) => ({
    value: value as PersonFormValues['kind'],
    label: t(`people.kinds.${value}`),
    description: t(`people.kindHints.${value}`),
  }));

  return (
    <>
      <Card>
        {isDetailed && (
          <Controller
            control={control}
            name="photo"
            render={({ field }) => (
              <PhotoField label={t('people.form.photo')} shape="circle" value={field.value} onChange={field.onChange} />
            )}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t(kind === 'pet' ? 'people.form.petName' : 'people.form.name')}
          isRequired
          limit={LIMITS.nameLength}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {isDetailed && (
          <FormTextField
            control={control}
            name="calledName"
            label={t('people.form.calledName')}
            hint={t('people.form.calledNameHint')}
            placeholder={getCalledName({ name, kind })}
            limit={LIMITS.nameLength}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
        {kindOptions && (
          <Controller
            control={control}
            name="kind"
            render={({ field }) => (
              <SelectField
                label={t('people.form.kind')}
                hint={kindOptions.find((option) => option.value === kind)?.description}
                options={kindOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        {kindWarning && <Notice tone="danger" icon="alert-triangle" message={kindWarning} />}
        <LifeDateField control={control} name="birthDate" />
        {isDetailed && (
          <FormTextField
            control={control}
            name="bio"
            label={t('people.form.bio')}
            hint={t('people.form.bioHint')}
            multiline
            limit={LIMITS.bioLength}
          />
        )}
      </Card>
      {kind === 'pet' && <FormSwitch control={control} name="isPetCardEnabled" />}
      {isDeathOptional && <FormSwitch control={control} name="isDeceased" />}
      {(kind === 'memorial' || (isDeathOptional && isDeceased)) && (
        <Card>
          <LifeDateField control={control} name="deathDate" />
        </Card>
      )}
    </>
  );
}
