import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { TabHeader } from '../../components/families/TabHeader';
import { TreeChart } from '../../components/people/tree/TreeChart';
import { TreeList } from '../../components/people/tree/TreeList';
import { AddToTreeSheet, PersonSheet } from '../../components/people/tree/TreeSheets';
import { TreeSkeleton } from '../../components/people/tree/TreeSkeleton';
import { TreePersonPicker } from '../../components/people/TreePersonPicker';
import { FloatingButton, IconButton, QueryView, Screen } from '../../components/ui';
import { useTree } from '../../hooks/people/useTree';
import { useMembership } from '../../hooks/useSession';
import type { TabRoutes } from '../../navigation/routes';
import { useIsTextLarge } from '../../theme';

export function TreeScreen(): ReactNode {
  const route = useRoute<RouteProp<TabRoutes, 'Tree'>>();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Tree'>>();
  const { t } = useTranslation();
  const tree = useTree();
  const { personId: ownPersonId } = useMembership();
  const isTextLarge = useIsTextLarge();
  const [isListChosen, setIsListChosen] = useState<boolean>();
  const isListShown = isListChosen ?? isTextLarge;
  const [openSheet, setOpenSheet] = useState<'search' | 'add'>();
  const [selectedPerson, setSelectedPerson] = useState<Schemas['Person']>();
  const focus = useMemo(() => ({ personId: route.params?.focusPersonId ?? ownPersonId }), [route.params, ownPersonId]);
  const closeSheet = (): void => setOpenSheet(undefined);

  function focusOnPerson(focusPersonId: string): void {
    setIsListChosen(false);
    navigation.setParams({ focusPersonId });
  }

  const headerActions = (
    <>
      <IconButton icon="search" label={t('people.tree.search')} onPress={() => setOpenSheet('search')} />
      <IconButton
        icon={isListShown ? 'tree' : 'list'}
        label={t(isListShown ? 'people.tree.showChart' : 'people.tree.showList')}
        onPress={() => setIsListChosen(!isListShown)}
      />
    </>
  );

  return (
    <Screen
      layout="fixed"
      header={<TabHeader title={t('people.tree.title')} actions={headerActions} />}
      floatingButton={
        <FloatingButton
          icon="user-plus"
          label={t('people.tree.addTitle')}
          shortLabel={t('common.add')}
          onPress={() => setOpenSheet('add')}
        />
      }
    >
      <QueryView query={tree} skeleton={<TreeSkeleton />}>
        {(data) =>
          isListShown ? (
            <TreeList people={data.people} onSelect={setSelectedPerson} />
          ) : (
            <TreeChart
              tree={data}
              ownPersonId={ownPersonId}
              focus={focus}
              onFocus={focusOnPerson}
              onSelect={setSelectedPerson}
            />
          )
        }
      </QueryView>
      <TreePersonPicker
        title={t('people.tree.search')}
        people={tree.data?.people ?? []}
        isOpen={openSheet === 'search'}
        onClose={closeSheet}
        onPick={(person) => (isListShown ? setSelectedPerson(person) : focusOnPerson(person.id))}
      />
      <AddToTreeSheet isOpen={openSheet === 'add'} onClose={closeSheet} />
      {selectedPerson && (
        <PersonSheet person={selectedPerson} onFocus={focusOnPerson} onClose={() => setSelectedPerson(undefined)} />
      )}
    </Screen>
  );
}
