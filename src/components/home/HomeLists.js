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

/** The to-dos and the recent activity: two columns where they fit, and two tabs elsewhere. */
export default function HomeLists() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { hasDetailPane } = useLayout();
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

  if (hasDetailPane) {
    return (
      <View style={styles.columns}>
        {lists.map(({ key, label, content }) => (
          <Card key={key} style={styles.column}>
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
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  column: { flex: 1 },
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
