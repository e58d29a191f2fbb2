import BottomSheet from './BottomSheet';
import IconBadge from './IconBadge';
import ListRow from './ListRow';

/** `actions` holds `{ icon, label, description, tone, isDestructive, onPress }`; falsy entries are skipped. */
export default function ActionSheet({ isVisible, title, actions, onClose }) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      isPadded={false}
    >
      {actions.filter(Boolean).map(action => (
        <ListRow
          key={action.label}
          leading={
            <IconBadge
              icon={action.icon}
              tone={action.isDestructive ? 'error' : action.tone}
            />
          }
          title={action.label}
          titleTone={action.isDestructive ? 'error' : 'default'}
          subtitle={action.description}
          isDense
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
