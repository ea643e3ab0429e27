import {accept, refuse, type Checked, type Input} from './inputs';

export const MIN_PASSWORD_LENGTH = 8;

export const HTTPS_ONLY = "The server's address must begin with https://.";

const plainInput = (
  read: (text: string) => Checked<string>,
  stored: string | null = null,
): Input<string> => ({
  stored,
  show: value => value,
  read,
});

export const emailInput = plainInput(text => {
  const email = text.trim();
  return /^[^\s@]+@[^\s@]+$/.test(email)
    ? accept(email)
    : refuse('Enter your email address, such as name@example.com.');
});

/** Never trimmed: a space is as good a character as any. */
export const passwordInput = plainInput(text =>
  text === '' ? refuse('Enter your password.') : accept(text),
);

export const newPasswordInput = plainInput(text =>
  text.length < MIN_PASSWORD_LENGTH
    ? refuse(`Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    : accept(text),
);

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d._-]+|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#]\S*)?$/i;
const LOCAL_HOST =
  /^(localhost|\[::1\]|[\w.-]+\.local|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))\.[\d.]+)$/;

/** An address typed without a scheme gets https, unless it is on the farm's own network and the build allows http. */
export const serverUrlInput = (
  stored: string,
  httpsOnly = false,
): Input<string> =>
  plainInput(text => {
    const [, scheme, typedHost, port, path = ''] =
      ADDRESS.exec(text.trim()) ?? [];
    if (!typedHost || Number(port) > 65_535) {
      return refuse('Enter an address, such as farm.example.com.');
    }
    const host = typedHost.toLowerCase();
    const protocol =
      scheme?.toLowerCase() ??
      (!httpsOnly && LOCAL_HOST.test(host) ? 'http' : 'https');
    if (httpsOnly && protocol === 'http') {
      return refuse(HTTPS_ONLY);
    }
    return accept(
      `${protocol}://${host}${port ? `:${port}` : ''}${path.replace(/\/+$/, '')}`,
    );
  }, stored);
