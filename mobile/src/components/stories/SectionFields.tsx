import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { Button, Card, FormTextField, Row, Stack, SwitchRow, Tag, Text } from '../ui';
import { describeAuthor } from './ChapterPage';

export interface ChapterFormValues {
  title: string;
  sections: { answerId: string; isIncluded: boolean; text: string }[];
}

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
  const { heading, state, newerText } = section;
  return (
    <Card isFlush>
      <SwitchRow
        title={heading}
        subtitle={describeAuthor(t, section, subjectName)}
        value={field.value}
        onChange={field.onChange}
      />
      <Stack gap="sm" style={styles.body}>
        {state === 'offered' && (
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
        {field.value && newerText !== null && (
          <Card background="celebrationTint">
            <Text variant="label">{t('stories.editor.newerText')}</Text>
            <Text>{newerText}</Text>
            <Button
              label={t('stories.editor.useNewerText')}
              size="small"
              variant="outline"
              onPress={() => onReplaceText(newerText)}
            />
          </Card>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.card, paddingTop: 0 } });
