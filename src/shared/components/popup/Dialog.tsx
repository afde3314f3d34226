import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useText } from '../../i18n/TextContext';
import { Button, type ButtonProps } from '../button';
import { IconBadge, layoutStyles, type Tone } from '../layout';
import { AppText, type IconName } from '../text';
import { DialogFrame } from './DialogFrame';

/** While true, dialogs step aside, keeping their state, for something more urgent. */
export const DialogsSuspendedContext = createContext(false);

interface DialogProps {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown above the buttons, where it cannot scroll out of view. */
  notice?: ReactNode;
  action?: ButtonProps;
  dismissLabel?: string;
  onDismiss(): void;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, body, icon, tone, notice, action, dismissLabel, onDismiss, children } = props;
  const { common } = useText();
  const isSuspended = use(DialogsSuspendedContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isSuspended}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {/* A modal is a window of its own, with its own safe area. */}
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
          <DialogFrame
            footer={
              <>
                {notice}
                {action && <Button {...action} />}
                <Button
                  label={dismissLabel ?? common.close}
                  kind={action ? 'plain' : 'tonal'}
                  onPress={onDismiss}
                />
              </>
            }
          >
            {icon !== undefined && <IconBadge icon={icon} size={64} tone={tone} />}
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            {body !== undefined && <AppText isCentered>{body}</AppText>}
            {children}
          </DialogFrame>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}
