/** Google's auth library sets no error code, so its failures are recognised by message. */
const CREDENTIAL_ERROR_PATTERN =
  /default credentials|credential (file|implementation)|^The file at |incoming JSON object|invalid_grant|UNAUTHENTICATED/i;

// Importing `GrpcStatus` would load the Firestore SDK at startup, also for commands that skip it.
const GRPC_NOT_FOUND = 5;
const GRPC_PERMISSION_DENIED = 7;
const GRPC_UNAVAILABLE = 14;

/** Returns one sentence for a credential or connection `error`, or null for any other error. */
export function describeProjectError(error: unknown, projectId: string): string | null {
  if (!(error instanceof Error)) return null;
  if (CREDENTIAL_ERROR_PATTERN.test(error.message)) {
    return (
      'No valid Google credentials were found: run "gcloud auth application-default login", ' +
      'or set GOOGLE_APPLICATION_CREDENTIALS to a service account key file.'
    );
  }
  switch ('code' in error && error.code) {
    case GRPC_NOT_FOUND:
    case 'auth/project-not-found':
      return `Firebase answered "not found" for ${projectId}: check the project id and that its database exists.`;
    case GRPC_PERMISSION_DENIED:
    case 'auth/insufficient-permission':
      return `Your Google credentials have no access to ${projectId}: check the project id and your IAM roles.`;
    case GRPC_UNAVAILABLE:
    case 'app/network-error':
      return `Can't reach ${projectId}: check your connection, then run the command again.`;
    default:
      return null;
  }
}
