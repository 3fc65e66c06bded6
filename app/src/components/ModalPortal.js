import PropTypes from 'prop-types';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';

const SetModalCountContext = createContext(null);

/** Renders every ModalPortal above `children`, which screen readers skip while one is open. */
export function ModalHost({ children }) {
    const [modalCount, setModalCount] = useState(0);
    const isCovered = modalCount > 0;

    return (
        <SetModalCountContext.Provider value={setModalCount}>
            <Portal.Host>
                <View
                    collapsable={false}
                    accessibilityElementsHidden={isCovered}
                    importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
                    style={styles.content}
                >
                    {children}
                </View>
            </Portal.Host>
        </SetModalCountContext.Provider>
    );
}

ModalHost.propTypes = {
    children: PropTypes.node.isRequired,
};

/** Hidden while another screen is on top, so that it never covers an alert that a tap opens. */
export function ModalPortal({ children }) {
    const setModalCount = useContext(SetModalCountContext);
    const isScreenFocused = useIsScreenFocused();

    useEffect(() => {
        if (!isScreenFocused) {
            return undefined;
        }
        setModalCount(count => count + 1);
        return () => setModalCount(count => count - 1);
    }, [isScreenFocused, setModalCount]);

    return isScreenFocused ? <Portal>{children}</Portal> : null;
}

ModalPortal.propTypes = {
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    content: { flex: 1 },
});
