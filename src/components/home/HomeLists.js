import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { selectToDoGroups } from '../../store/selectors/toDos';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { countToDos } from '../../utils/toDos';
import Card from '../Card';
import Divider from '../Divider';
import SectionTitle from '../SectionTitle';
import TabStrip from '../TabStrip';
import RecentActivity from './RecentActivity';
import ToDoPreview from './ToDoPreview';

/** The to-dos and the recent activity: two tabs on a phone, and two cards on a tablet. */
export default function HomeLists() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isWide, hasDetailPane: hasColumns } = useLayout();
  const [activeKey, setActiveKey] = useState('toDo');
  const toDoCount = useSelector(state => countToDos(selectToDoGroups(state)));

  const lists = [
    {
      key: 'toDo',
      label: joinDetails([
        t('home.toDo.title'),
        toDoCount > 0 && formatNumber(toDoCount),
      ]),
      content: <ToDoPreview />,
    },
    {
      key: 'activity',
      label: t('home.activity.title'),
      content: <RecentActivity />,
    },
  ];

  if (isWide) {
    return (
      <View style={[styles.cards, hasColumns && styles.columns]}>
        {lists.map(({ key, label, content }) => (
          <Card key={key} style={hasColumns && styles.column}>
            <SectionTitle title={label} style={styles.title} />
            <Divider />
            {content}
          </Card>
        ))}
      </View>
    );
  }
  return (
    <Card>
      <TabStrip tabs={lists} activeKey={activeKey} onChange={setActiveKey} />
      {lists.find(list => list.key === activeKey).content}
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
