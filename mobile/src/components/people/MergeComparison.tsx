import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RequestBody, Schemas } from '../../api/types';
import { omitFields } from '../../sync/edits';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { DETAIL_FIELDS, formatDetail, type DetailField, type PersonDetails } from '../../utils/people';
import { formatRelation } from '../../utils/relations';
import { Card, Row, SelectionMark, Stack, Text, Touchable } from '../ui';
import { Avatar } from './Avatar';

export type MergeSources = NonNullable<RequestBody<'mergePeople'>['sources']>;

const SIDES = ['kept', 'duplicate'] as const;

interface ValueCellProps {
  field: DetailField;
  details: PersonDetails;
  isSelected: boolean;
  /** Undefined if there is nothing to choose. */
  onPress?(): void;
}

function ValueCell({ field, details, isSelected, onPress }: ValueCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = formatDetail(details, field);
  const style = [styles.cell, isSelected && styles.selectedCell];
  const content =
    field === 'photo' && details.photo ? (
      <Avatar person={{ name: '', photo: details.photo }} size={56} />
    ) : (
      <Text variant="note" color={text ? 'text' : 'textMuted'} style={styles.value}>
        {text || t('people.merge.missingValue')}
      </Text>
    );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role="radio"
      label={`${t(`people.form.${field}`)}, ${text || details.name}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

interface MergeComparisonProps {
  preview: Schemas['MergePreview'];
  sources: MergeSources;
  onChange(sources: MergeSources): void;
}

function FieldComparison({
  preview,
  sources,
  onChange,
  field,
}: MergeComparisonProps & { field: DetailField }): ReactNode {
  const { t } = useTranslation();
  const { kept, duplicate, merged } = preview;
  const getValue = (details: PersonDetails): string | null | undefined =>
    field === 'photo' ? details.photo?.id : details[field];
  const isMergeable = merged !== null && preview.fields.includes(field);
  const hasChoice = isMergeable && getValue(kept) && getValue(duplicate) && getValue(kept) !== getValue(duplicate);
  const defaultSide = isMergeable ? SIDES.find((side) => getValue(preview[side]) === getValue(merged)) : 'kept';
  const selectedSide = sources[field] ?? defaultSide;
  return (
    <Stack gap="xs">
      <Text variant="overline" color="textMuted">
        {t(`people.form.${field}`)}
      </Text>
      <Row align="stretch">
        {SIDES.map((side) => (
          <ValueCell
            key={side}
            field={field}
            details={preview[side]}
            isSelected={side === selectedSide && Boolean(getValue(preview[side]))}
            onPress={hasChoice ? () => onChange({ ...sources, [field]: side }) : undefined}
          />
        ))}
      </Row>
      {merged && !defaultSide && (
        <Row>
          <ValueCell
            field={field}
            details={merged}
            isSelected={!selectedSide}
            onPress={() => onChange(omitFields(sources, [field]))}
          />
        </Row>
      )}
    </Stack>
  );
}

/** Shows both profiles side by side, and marks the value of each field that stays. */
export function MergeComparison(props: MergeComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { kept, duplicate } = props.preview;
  return (
    <Card>
      <Row align="flex-start">
        {[kept, duplicate].map((person) => (
          <Stack key={person.id} gap="xs" align="center" style={{ flex: 1 }}>
            <Avatar person={person} size={64} />
            <Text variant="caption" color="textMuted" align="center">
              {formatRelation(t, person.relation)}
            </Text>
          </Stack>
        ))}
      </Row>
      {DETAIL_FIELDS.filter((field) => kept[field] || duplicate[field]).map((field) => (
        <FieldComparison key={field} {...props} field={field} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  value: { flex: 1 },
}));
