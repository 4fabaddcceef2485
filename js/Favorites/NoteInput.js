import {useEffect, useRef, useState} from 'react';
import {TextArea} from './TextArea.js';

/** `onEdit(edited, selection)` returns what `fitNote` does. If that cut the text, the cursor stays at the cut. */
export function NoteInput({onEdit, ...props}) {
  const lastSelection = useRef(undefined);
  const [forcedSelection, setForcedSelection] = useState(undefined);

  // A selection that stayed set would hold the cursor there. A later key may have set another by now.
  useEffect(() => setForcedSelection((latest) => (latest === forcedSelection ? undefined : latest)), [forcedSelection]);

  function edit(edited) {
    const {isShortened, cursor} = onEdit(edited, lastSelection.current);
    lastSelection.current = isShortened ? {start: cursor, end: cursor} : undefined;
    setForcedSelection(lastSelection.current);
  }

  return (
    <TextArea
      selection={forcedSelection}
      onSelectionChange={({nativeEvent}) => (lastSelection.current = nativeEvent.selection)}
      onChangeText={edit}
      {...props}
    />
  );
}
