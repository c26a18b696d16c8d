import SignedCopyScreen from "./SignedCopyScreen";

export const PHOTO_ROUTES = { SignedCopy: SignedCopyScreen };
