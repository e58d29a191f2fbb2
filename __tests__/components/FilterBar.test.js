import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import FilterBar from '../../src/components/FilterBar';
import FilterChip from '../../src/components/FilterChip';
import { fireLayout } from '../support/fireLayout';

test.each([
  [270, 54],
  [100, 0],
])(
  'a selected chip at x=%i scrolls a bar of 320 to %i',
  (x, expectedOffset) => {
    render(
      <FilterBar>
        <FilterChip label="30 days" isSelected />
      </FilterBar>,
    );

    fireLayout(screen.root, { width: 320 });
    fireLayout(screen.getByRole('button'), { x, width: 80 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: expectedOffset,
    });
  },
);
