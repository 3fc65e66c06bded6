import PropTypes from 'prop-types';
import { Component } from 'react';

/** After `children` throw, renders `renderFallback(retry)` in their place, or nothing. */
export class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        const { children, renderFallback } = this.props;
        if (!this.state.hasFailed) {
            return children;
        }
        return renderFallback?.(() => this.setState({ hasFailed: false })) ?? null;
    }
}

ErrorBoundary.propTypes = {
    children: PropTypes.node.isRequired,
    renderFallback: PropTypes.func,
};
