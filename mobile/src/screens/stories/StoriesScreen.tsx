import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../components/families/TabHeader';
import { JournalList } from '../../components/journals/JournalList';
import { NewJournalButton } from '../../components/journals/NewJournalButton';
import { BiographiesTab } from '../../components/stories/BiographiesTab';
import { NewBiographyButton } from '../../components/stories/NewBiographyButton';
import { QuestionsTab } from '../../components/stories/QuestionsTab';
import { ChipRow, Screen } from '../../components/ui';
import { spacing } from '../../theme';

const TABS = ['questions', 'biographies', 'journals'] as const;
const FLOATING_BUTTONS = { questions: null, biographies: <NewBiographyButton />, journals: <NewJournalButton /> };

export function StoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('questions');
  return (
    <Screen
      layout="fixed"
      header={<TabHeader title={t('common.tabs.Stories')} />}
      floatingButton={FLOATING_BUTTONS[tab]}
    >
      <View style={styles.tabs}>
        <ChipRow
          wrap
          options={TABS.map((value) => ({ value, label: t(`stories.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'questions' && <QuestionsTab />}
      {tab === 'biographies' && <BiographiesTab />}
      {tab === 'journals' && <JournalList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.page, paddingTop: spacing.page, paddingBottom: spacing.sm },
});
