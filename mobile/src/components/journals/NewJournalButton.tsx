import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPLATE_APPEARANCES } from '../../utils/journals';
import { ActionSheet, FloatingButton } from '../ui';

const TEMPLATES = ['blank', 'recipe', 'travelLog', 'familyHistory'] as const;

export function NewJournalButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FloatingButton icon="plus" label={t('journals.new')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={t('journals.new')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={TEMPLATES.map((template) => ({
          ...TEMPLATE_APPEARANCES[template],
          label: t(`journals.templates.${template}`),
          description: t(`journals.templateHints.${template}`),
          onPress: () => navigation.navigate('JournalEditor', { template }),
        }))}
      />
    </>
  );
}
