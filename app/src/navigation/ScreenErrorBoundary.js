import PropTypes from 'prop-types';
import { Component } from 'react';

import { ScreenFailure } from './ScreenFailure';

/** Confines a rendering error to its screen, so the other screens stay usable. */
class ScreenErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        if (this.state.hasFailed) {
            return <ScreenFailure onRetry={() => this.setState({ hasFailed: false })} />;
        }
        return this.props.children;
    }
}

ScreenErrorBoundary.propTypes = {
    children: PropTypes.node.isRequired,
};

/** The `screenLayout` of every navigator. */
export function renderScreenLayout(layoutProps) {
    return <ScreenErrorBoundary>{layoutProps.children}</ScreenErrorBoundary>;
}
