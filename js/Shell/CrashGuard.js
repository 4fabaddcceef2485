import {Component} from 'react';
import {commonWording} from '../controls/wording/CommonWording.js';
import {CrashCard} from './CrashCard.js';

// React catches a failed render only in a class.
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
    return <CrashCard title={commonWording.crashed} error={crash.error} onRetry={() => this.setState({crash: null})} />;
  }
}
