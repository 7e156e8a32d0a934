import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';

export default function PageFrame({ ref, html, title, onText }) {
  const frame = useRef(null);
  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );

  const receive = useEffectEvent(({ source, data }) => {
    if (source === frame.current.contentWindow && typeof data === 'string') onText(data);
  });
  useLayoutEffect(() => {
    const listener = (event) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={frame} title={title} srcDoc={html} style={style} />;
}

// A frame is see-through only while its colour scheme is that of the page inside it.
const style = { position: 'absolute', width: '100%', height: '100%', border: 0, colorScheme: 'light' };
