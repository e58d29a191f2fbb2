import { createContext, useState } from 'react';

import ToastHost from './ToastHost';

export const SetToastAnchorContext = createContext(null);

/** Shows toasts over `children`, below the ToastAnchor of the focused screen. */
export default function ToastProvider({ children }) {
  const [anchor, setAnchor] = useState(null);
  return (
    <SetToastAnchorContext value={setAnchor}>
      {children}
      <ToastHost anchor={anchor} />
    </SetToastAnchorContext>
  );
}
