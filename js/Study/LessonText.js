import {StyleSheet} from 'react-native';
import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {AppText} from '../controls/AppText.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {Heading} from '../controls/Heading.js';
import {colors, space, textSize} from '../controls/Theme.js';

// Lessons can be downloaded, so they may load nothing and lead nowhere. The typographer would print "(c)" as ©.
const parser = MarkdownIt({html: false, typographer: false}).disable(['image', 'link', 'autolink', 'reference']);

const rules = {
  text: (node) => <CodeLinks key={node.key} text={node.content} />,
  textgroup(node, children, [parent]) {
    const Line = parent.type.startsWith('heading') ? Heading : AppText;
    return (
      <Line key={node.key} style={styles.line}>
        {children}
      </Line>
    );
  },
};

const marker = {marginLeft: 0, marginRight: space.s, color: colors.accent, fontWeight: '600'};

const markdownStyles = {
  body: {...textSize(16), color: colors.text, gap: space.m},
  paragraph: {marginTop: 0, marginBottom: 0},
  strong: {fontWeight: '600'},
  bullet_list: {gap: space.m},
  ordered_list: {gap: space.s},
  bullet_list_icon: marker,
  ordered_list_icon: marker,
};

export function LessonText({markdown}) {
  return (
    <Markdown markdownit={parser} rules={rules} style={markdownStyles}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({line: {flexShrink: 1}});
