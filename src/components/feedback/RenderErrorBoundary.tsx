import {Component, type PropsWithChildren, type ReactNode} from 'react';

interface RenderErrorBoundaryProps {
  renderFallback: (error: Error, resetError: () => void) => ReactNode;
}

interface RenderErrorBoundaryState {
  error: Error | null;
}

export class RenderErrorBoundary extends Component<
  PropsWithChildren<RenderErrorBoundaryProps>,
  RenderErrorBoundaryState
> {
  state: RenderErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): RenderErrorBoundaryState {
    return {error};
  }

  resetError = () => this.setState({error: null});

  render() {
    const {error} = this.state;
    return error
      ? this.props.renderFallback(error, this.resetError)
      : this.props.children;
  }
}
