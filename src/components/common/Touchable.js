import { TouchableRipple } from 'react-native-paper';

export function Touchable({ role = 'button', children, ...props }) {
  // `borderless` clips the ripple to the style's corner radius.
  return (
    <TouchableRipple borderless role={role} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
