import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { Notice } from '../../components/Notice';

/** Tells a signed-out user that a list omits students. */
export function SignInNotice({ message }) {
    const navigation = useNavigation();

    return (
        <Notice
            icon="lock-closed-outline"
            message={message}
            actionLabel="Sign in"
            onActionPress={() => navigation.navigate('SignIn')}
        />
    );
}

SignInNotice.propTypes = {
    message: PropTypes.string.isRequired,
};
