import {Badge} from '../../controls/Badge.js';
import {CodeRow} from '../../controls/CodeRow.js';
import {attentionWording} from '../../controls/wording/AttentionWording.js';
import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {useShortlist, useWatched} from '../UseShortlist.js';
import {NotePreview} from './NotePreview.js';

/** A favorite in a list, with its mark and the start of its note. */
export function SavedCodeRow({favorite, ...props}) {
  const {code} = favorite;
  const shortlist = useShortlist();
  const note = useWatched(shortlist.noteOf, code);
  const failure = useWatched(shortlist.failureOf, code);
  const mark = attentionWording.marks[favorite.mark];
  return (
    <CodeRow row={favorite.mark === 'split' ? {...favorite, billable: undefined} : favorite} {...props}>
      {mark ? <Badge testID={`mark-${code}`} icon="warning" tone={mark.tone} label={mark.label} /> : null}
      <NotePreview testID={`note-${code}`} note={note}>
        {failure ? <Badge icon="warning" tone="error" label={favoritesWording.noteStates.failed} /> : null}
      </NotePreview>
    </CodeRow>
  );
}
