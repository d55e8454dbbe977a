import { Component, type ReactNode } from 'react';

import { catchUncaughtErrors } from '@/components/screens/toy/uncaughtErrors';

interface ToyBoundaryProps {
  onBroken: () => void;
  children: ReactNode;
}

/** A toy that throws, while drawing or from a touch or a timer, is put away without a word. */
export class ToyBoundary extends Component<ToyBoundaryProps, { broken: boolean }> {
  state = { broken: false };
  private stopCatching?: () => void;

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true };
  }

  componentDidMount(): void {
    this.stopCatching = catchUncaughtErrors(() => this.props.onBroken());
  }

  componentDidCatch(): void {
    this.props.onBroken();
  }

  componentWillUnmount(): void {
    this.stopCatching?.();
  }

  render(): ReactNode {
    return this.state.broken ? null : this.props.children;
  }
}
