import {View} from 'react-native';
import {INSTRUCTION_KINDS} from '../codes/NoteKinds.js';
import {AppText} from './AppText.js';
import {CodeLink, CodeLinks} from './CodeLinks.js';
import {codeDetailWording as wording} from './wording/CodeDetailWording.js';

/** A note's label and, running on from it, its text: "Code also" and ", if applicable:" are one sentence. */
export function LabelledText({kind, text}) {
  const joint = INSTRUCTION_KINDS.includes(kind) ? ' ' : ': ';
  return (
    <AppText>
      <AppText bold>{wording.noteLabels[kind]}</AppText>
      <CodeLinks text={/^[,:]/.test(text) ? text : joint + text} />
    </AppText>
  );
}

/** One of the notes that `checkCodes` gives, with a link to where it stands. */
export function QuotedNote({note: {kind, text, source}, ...props}) {
  const [lead, ...items] = text.split('\n');
  return (
    <View {...props}>
      <LabelledText kind={kind} text={`${lead} ${items.join('; ')}`.trim()} />
      <AppText variant="small" tone="secondary">
        {wording.from[source.level]}
        <CodeLink testID={`source-${source.name}`} text={source.from} to={source} />
      </AppText>
    </View>
  );
}
