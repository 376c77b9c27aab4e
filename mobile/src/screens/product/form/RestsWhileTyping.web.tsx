import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useForm } from './context';

/**
 * Hides a block that is out of sight while a field is typed in. The moving caret makes a browser sort
 * the page into layers at every key, screens above and below too.
 */
export function RestsWhileTyping({ children }: { children: ReactNode }) {
  const typing = useStore(useForm().store, ({ typingIn }) => !!typingIn);
  const block = useRef<View>(null);
  useEffect(() => {
    if (!typing) return;
    const element = block.current as unknown as HTMLElement;
    const observer = new IntersectionObserver((entries) => {
      for (const { isIntersecting, boundingClientRect } of entries)
        element.style.cssText = isIntersecting
          ? ''
          : `content-visibility: hidden; height: ${boundingClientRect.height}px`;
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      element.style.cssText = '';
    };
  }, [typing]);
  return <View ref={block}>{children}</View>;
}
