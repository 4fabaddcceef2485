import {AppText} from '../controls/AppText.js';
import {useOpenCode} from '../controls/CodeLinks.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {ListRow} from '../controls/ListRow.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {Rows, Section} from './Section.js';

function labelOf({level, name, from}, isNearest) {
  if (level !== 'code') {
    return level === 'block' ? wording.levels.block : from;
  }
  if (isNearest) {
    return wording.levels.parent;
  }
  return name.length === 3 ? wording.levels.category : wording.levels.subcategory;
}

/** The code's chapter, blocks and ancestors, widest first. */
export function CodePath({levels: [, ...above]}) {
  const open = useOpenCode();
  return (
    <Section testID="detail-path" title={wording.path}>
      <Rows>
        {[...above].reverse().map((level) => (
          <ListRow
            key={level.level + level.name}
            testID={`path-${level.level}-${level.name}`}
            onPress={() => open(level)}>
            <AppText variant="small" tone="secondary">
              {labelOf(level, level === above[0])}
            </AppText>
            <AppText>
              {level.level === 'code' ? <InCodeFont text={`${level.from} `} /> : null}
              {level.title}
            </AppText>
          </ListRow>
        ))}
      </Rows>
    </Section>
  );
}
