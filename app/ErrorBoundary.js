import { Component } from "react";
import FailureScreen from "./FailureScreen";

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  /** A malformed record can fail a render before the store has verified it. */
  componentDidMount() {
    this.unsubscribe = this.props.store.subscribe(({ source }) => {
      if (source === "repair") this.setState({ hasFailed: false });
    });
  }

  componentWillUnmount() {
    this.unsubscribe();
  }

  componentDidCatch(error) {
    this.props.log.error("Render failed", { error });
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this device. If this keeps happening, export the debug log from Help & Support."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
