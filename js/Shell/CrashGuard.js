import {Component} from 'react';
import {commonWording} from '../controls/wording/CommonWording.js';
import {CrashCard} from './CrashCard.js';

// React catches a failed render only in a class. It shows `fallback`, or else the crash card.
export class CrashGuard extends Component {
  state = {crash: null};

  static getDerivedStateFromError(error) {
    return {crash: {error}};
  }

  render() {
    const {crash} = this.state;
    if (!crash) {
      return this.props.children;
    }
    const retry = () => this.setState({crash: null});
    return this.props.fallback ?? <CrashCard title={commonWording.crashed} error={crash.error} onRetry={retry} />;
  }
}
