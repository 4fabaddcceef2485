// Unless they are set, iOS fills these with the app's build number, the system's version and the user's languages.
export const anonymousHeaders = {'User-Agent': 'MedicalCodingStudy', 'Accept-Language': '*'};
