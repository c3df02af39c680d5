export interface LicensedPackage {
  readonly name: string;
  /** An SPDX expression. */
  readonly licence: string;
  /** Where its source code is. */
  readonly url: string;
  /** Empty when no installed package has its licence file. */
  readonly textIndices: readonly number[];
}

/** The content of assets/licences.json, which `npm run write:licences` writes. */
export interface LicenceCatalog {
  readonly packages: readonly LicensedPackage[];
  /** Each distinct licence file, with one paragraph a line. */
  readonly texts: readonly string[];
}
