/**
 * The values that a wording can name in its body, validity.anchorField or scopeFields.
 *
 * - inputType: "text", or "date" for a YYYY-MM-DD value.
 * - suggestions: common values, offered as chips. Other text is valid too.
 * - emptyText: rendered for an empty value. A placeholder without emptyText is required.
 * - redundantSuffix: matches an ending that the bodies already supply, which is removed from a typed value.
 * - isAutomatic: filled from the student, the instructor's profile or the issue date.
 */
export const PLACEHOLDERS = {
  studentName: { label: "Student name", inputType: "text", example: "Maya Okafor", isAutomatic: true },
  issueDate: { label: "Issue date", inputType: "date", example: "2027-03-01", isAutomatic: true },
  instructorName: { label: "Instructor name", inputType: "text", example: "Jordan Reyes", isAutomatic: true },
  instructorCertNumber: {
    label: "Instructor certificate number",
    inputType: "text",
    example: "1234567CFI",
    isAutomatic: true,
  },
  instructorCertExpiry: {
    label: "Instructor RE or Exp. date",
    inputType: "date",
    example: "2028-08-31",
    isAutomatic: true,
  },

  trainingDate: { label: "Training date", inputType: "date", example: "2027-03-01" },
  flightDate: { label: "Flight date", inputType: "date", example: "2027-03-13" },
  completionDate: { label: "Completion date", inputType: "date", example: "2027-03-01" },
  expirationDate: { label: "Flight review due", inputType: "date", example: "2028-03-01" },

  makeModel: { label: "Make and model", inputType: "text", example: "Cessna 172S" },
  limitations: {
    label: "Limitations",
    inputType: "text",
    example: "crosswind up to 8 kt",
    emptyText: "none",
    redundantSuffix: /[ .]+$/,
  },
  aircraftCategory: {
    label: "Aircraft category",
    inputType: "text",
    example: "airplane",
    suggestions: ["airplane", "rotorcraft", "glider", "powered-lift"],
  },
  categoryClass: {
    label: "Category and class",
    inputType: "text",
    example: "Airplane Single-Engine Land",
    suggestions: [
      "Airplane Single-Engine Land",
      "Airplane Multiengine Land",
      "Airplane Single-Engine Sea",
      "Rotorcraft Helicopter",
      "Rotorcraft Gyroplane",
      "Glider",
    ],
  },
  typeRating: { label: "Type rating", inputType: "text", example: "CE-525" },
  launchMethod: {
    label: "Launch method",
    inputType: "text",
    example: "aerotow",
    suggestions: ["aerotow", "ground-tow", "self-launch"],
  },
  towType: {
    label: "What is towed",
    inputType: "text",
    example: "gliders",
    suggestions: ["gliders", "unpowered ultralight vehicles"],
  },

  airport: { label: "Airport", inputType: "text", example: "Deer Valley (KDVT)" },
  airspace: {
    label: "Airspace name and class",
    inputType: "text",
    example: "Phoenix Class B",
    redundantSuffix: / airspace$/i,
  },
  departureAirport: { label: "Departure airport", inputType: "text", example: "KDVT" },
  destinationAirport: { label: "Destination airport", inputType: "text", example: "KCGZ" },
  route: { label: "Route", inputType: "text", example: "KDVT-KCHD-KCGZ" },
  landingAirports: { label: "Landing airports", inputType: "text", example: "KCHD and KCGZ" },

  documentType: {
    label: "Document shown",
    inputType: "text",
    example: "U.S. passport",
    suggestions: [
      "U.S. passport",
      "birth certificate and government photo ID",
      "naturalization certificate and government photo ID",
    ],
  },
  documentNumber: { label: "Document number", inputType: "text", example: "A12345678", emptyText: "not recorded" },
  pilotCertificateGrade: {
    label: "Pilot certificate held",
    inputType: "text",
    example: "Private Pilot",
    suggestions: [
      "Private Pilot",
      "Commercial Pilot",
      "Airline Transport Pilot",
      "Sport Pilot",
      "Recreational Pilot",
      "Student Pilot",
    ],
  },
  pilotCertificateNumber: { label: "Pilot certificate number", inputType: "text", example: "7654321" },

  certificateSought: {
    label: "Certificate or rating sought",
    inputType: "text",
    example: "Private Pilot Airplane Single-Engine Land",
  },
  testName: { label: "Test name", inputType: "text", example: "Private Pilot Airplane" },
  instrumentRating: {
    label: "Instrument rating",
    inputType: "text",
    example: "Instrument Airplane",
    suggestions: ["Instrument Airplane", "Instrument Helicopter", "Instrument Powered-Lift"],
  },
  regulationParagraph: {
    label: "Regulation paragraph",
    inputType: "text",
    example: "61.185(a)(2)",
    suggestions: ["61.185(a)(2)", "61.185(a)(3)"],
  },
  trainingType: {
    label: "Additional training",
    inputType: "text",
    example: "ground and flight",
    suggestions: ["ground", "flight", "ground and flight"],
  },
  groundInstructorRating: {
    label: "Ground instructor rating",
    inputType: "text",
    example: "advanced",
    suggestions: ["basic", "advanced", "instrument"],
  },
  wingsLevel: {
    label: "WINGS level",
    inputType: "text",
    example: "Basic",
    suggestions: ["Basic", "Advanced", "Master"],
  },
  wingsPhase: { label: "WINGS phase number", inputType: "text", example: "2" },
  hourCount: { label: "Hours credited", inputType: "text", example: "12.5" },
};
