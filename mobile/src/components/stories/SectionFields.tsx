import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import type { ChapterFormValues } from '../../utils/chapterEdits';
import { Button, Card, FormTextField, Row, Stack, SwitchRow, Tag, Text } from '../ui';
import { describeAuthor } from './ChapterPage';

interface SectionFieldsProps {
  control: Control<ChapterFormValues>;
  index: number;
  section: Schemas['BiographySection'];
  subjectName: string;
  onReplaceText(text: string): void;
}

export function SectionFields({ control, index, section, subjectName, onReplaceText }: SectionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `sections.${index}.isIncluded` });
  const { field: settledField } = useController({ control, name: `sections.${index}.isOfferSettled` });
  const unsavedText = useWatch({ control, name: `sections.${index}.unsavedText` });
  const { heading, state, newerText } = section;
  const isNew = state === 'offered' && !settledField.value;
  const settleOffer = (): void => settledField.onChange(true);
  return (
    <Card isFlush>
      <SwitchRow
        title={heading}
        subtitle={describeAuthor(t, section, subjectName)}
        value={field.value}
        onChange={field.onChange}
      />
      <Stack gap="sm" style={styles.body}>
        {isNew && (
          <Row>
            <Tag label={t('stories.editor.newAnswer')} tone="celebration" />
          </Row>
        )}
        {field.value ? (
          <FormTextField
            control={control}
            name={`sections.${index}.text`}
            label={t('stories.editor.textLabel', { heading })}
            isLabelHidden
            multiline
            textVariant="bookBody"
            limit={LIMITS.answerLength}
          />
        ) : (
          <Text color="textMuted">{section.text}</Text>
        )}
        {unsavedText ? (
          <Card background="celebrationTint">
            <Text variant="label">{t('stories.editor.unsavedText')}</Text>
            <Text selectable>{unsavedText}</Text>
          </Card>
        ) : null}
        {isNew && !field.value && (
          <Button label={t('stories.editor.leaveOut')} size="small" variant="outline" onPress={settleOffer} />
        )}
        {field.value && newerText !== null && !settledField.value && (
          <Card background="celebrationTint">
            <Text variant="label">{t('stories.editor.newerText')}</Text>
            <Text>{newerText}</Text>
            <Button
              label={t('stories.editor.useNewerText')}
              size="small"
              variant="outline"
              onPress={() => onReplaceText(newerText)}
            />
            <Button label={t('stories.editor.keepText')} size="small" variant="text" onPress={settleOffer} />
          </Card>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.card, paddingTop: 0 } });
