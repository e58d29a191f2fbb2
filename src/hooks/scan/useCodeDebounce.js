import { useEffect, useRef, useState } from 'react';

import { createRecentCodes } from '../../utils/recentCodes';

/** Reduces camera frames and typed codes to one `onCode` call per scan. */
export function useCodeDebounce(onCode, isListening) {
  const [cameraCodes] = useState(createRecentCodes);
  const [typedCodes] = useState(createRecentCodes);
  const reportedFrameRef = useRef([]);

  // The camera can lose the label during a pause and find it again as the pause ends.
  useEffect(() => {
    if (isListening) {
      cameraCodes.addCodes(reportedFrameRef.current);
    }
  }, [cameraCodes, isListening]);

  function handleFrame(codes) {
    const newCode = codes.find(code => !cameraCodes.hasCode(code));
    if (newCode && isListening) {
      // One label can carry several codes, so the whole frame counts as scanned.
      cameraCodes.addCodes(codes);
      reportedFrameRef.current = codes;
      onCode(newCode);
    } else {
      // A code that stays in view never expires.
      cameraCodes.addCodes(codes.filter(cameraCodes.hasCode));
    }
  }

  function handleTypedCode(code) {
    if (isListening && !typedCodes.hasCode(code)) {
      typedCodes.addCodes([code]);
      onCode(code);
    }
  }

  return { handleFrame, handleTypedCode };
}
