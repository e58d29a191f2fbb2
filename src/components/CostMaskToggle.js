import { useCostMask } from '../hooks/useCostMask';
import IconButton from './IconButton';

/** Masks every formatCost() figure. Roles that see no costs get no toggle. */
export default function CostMaskToggle(iconButtonProps) {
  const { toggleAction } = useCostMask();
  return (
    toggleAction && (
      <IconButton
        size={22}
        tone="inactive"
        {...toggleAction}
        {...iconButtonProps}
      />
    )
  );
}
