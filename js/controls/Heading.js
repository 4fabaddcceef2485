import {AppText} from './AppText.js';

export function Heading(props) {
  return <AppText role="heading" aria-level={2} variant="heading" tone="accent" {...props} />;
}
