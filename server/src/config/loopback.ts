/** Traffic to this machine never crosses a network, so it alone may go unencrypted. */
export const isLoopback = ({ hostname }: URL) => /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i.test(hostname);

export const isSecure = (url: URL) => url.protocol === 'https:' || isLoopback(url);
