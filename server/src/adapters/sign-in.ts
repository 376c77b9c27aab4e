export interface Identity {
  subject: string;
  email: string;
}

export interface Credentials {
  subject?: string;
}

export interface SignInService {
  /** Answers who the credentials prove, or throws a refusal. */
  verify(credentials: Credentials): Promise<Identity>;
}
