// Function discovery drops this variable, and Google's libraries then probe the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

export {};
