import { ErrorBoundary } from './ErrorBoundary';
import { ScreenFailure } from './ScreenFailure';

const renderScreenFailure = retry => <ScreenFailure onRetry={retry} />;

/** The `screenLayout` of every navigator. It confines a rendering error to its screen. */
export function renderScreenLayout(layoutProps) {
    return (
        <ErrorBoundary renderFallback={renderScreenFailure}>{layoutProps.children}</ErrorBoundary>
    );
}
