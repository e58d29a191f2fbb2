import { Children, Fragment } from 'react';

import Divider from './Divider';

/** Puts a divider between the rows of a card. A list of any length uses CardList. */
export default function DividedRows({ children }) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider isInset />}
      {row}
    </Fragment>
  ));
}
