import { Component, type PropsWithChildren } from 'react'
import { FailureScreen } from './FailureScreen'

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error)
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children
    return (
      <FailureScreen failure="loadFailed" onRetry={() => this.setState({ hasFailed: false })} />
    )
  }
}
