// Sources: FAA Flight Instructor Airplane ACS (FAA-S-ACS-25) and 14 CFR 61.183 to 61.187.
import { createTemplate, FLIGHT_LESSON, FLIGHT_TASK, GROUND_LESSON, GROUND_TASK, REGULATORY } from "./createTemplate";

export const FLIGHT_INSTRUCTOR_TEMPLATE = createTemplate({
  id: "flight-instructor",
  name: "Flight Instructor",
  pathType: "part61",
  description: "The initial single-engine CFI: fundamentals of instructing, then teaching every ACS task.",
  rating: "flightInstructor",
  rows: [
    ["pilot-certificate", REGULATORY, "Commercial with instrument, or ATP", "§ 61.183"],
    ["medical", REGULATORY, "Medical for the CFI checkride", "§ 61.23"],

    // Fundamentals of instructing; these tasks include the six topics of § 61.185(a)(1)
    ["human-behavior", GROUND_TASK, "Human behavior and communication", "FI.I.A"],
    ["learning-process", GROUND_TASK, "Learning process", "FI.I.B"],
    ["course-development", GROUND_TASK, "Courses, lesson plans and the classroom", "FI.I.C"],
    ["assessment", GROUND_TASK, "Evaluation, assessment and testing", "FI.I.D"],
    ["effective-teaching", GROUND_TASK, "Effective, professional teaching", "FI.I.E"],
    ["risk-management", GROUND_TASK, "Teaching risk management", "FI.I.F"],
    ["foi-signoff", REGULATORY, "FOI knowledge test sign-off", "§ 61.185(a)(1)", "instructorFundamentalsKnowledgeTest"],
    ["foi-test", REGULATORY, "FOI knowledge test passed", "§ 61.183"],

    // Technical subjects
    ["human-factors", GROUND_TASK, "Human factors", "AI.II.A"],
    ["collision-avoidance", GROUND_TASK, "Visual scanning and collision avoidance", "AI.II.B"],
    ["runway-incursions", GROUND_TASK, "Runway incursion avoidance", "AI.II.C"],
    ["aerodynamics", GROUND_TASK, "Principles of flight", "AI.II.D"],
    ["systems", GROUND_TASK, "Flight controls and systems", "AI.II.E"],
    ["performance", GROUND_TASK, "Performance and limitations", "AI.II.F"],
    ["lesson-plans", GROUND_LESSON, "Writing a set of lesson plans", "§ 61.185(a)(1)"],
    ["maneuver-lesson", GROUND_TASK, "Preflight lesson on a maneuver", "AI.IV.A"],

    // Teaching the fundamentals of flight
    ["right-seat", FLIGHT_LESSON, "Flying from the right seat"],
    ["preflight", FLIGHT_TASK, "Preflight assessment", "AI.V.A"],
    ["flight-deck", FLIGHT_TASK, "Flight deck management", "AI.V.B"],
    ["engine-start", FLIGHT_TASK, "Engine starting", "AI.V.C"],
    ["taxiing", FLIGHT_TASK, "Taxiing, airport signs and lighting", "AI.V.D"],
    ["before-takeoff", FLIGHT_TASK, "Before takeoff check", "AI.V.F"],
    ["level-flight", FLIGHT_TASK, "Straight-and-level flight", "AI.VIII.A"],
    ["level-turns", FLIGHT_TASK, "Level turns", "AI.VIII.B"],
    ["climbs", FLIGHT_TASK, "Straight climbs and climbing turns", "AI.VIII.C"],
    ["descents", FLIGHT_TASK, "Straight descents and descending turns", "AI.VIII.D"],
    ["communications", FLIGHT_TASK, "Radio, light signals and runway lighting", "AI.VI.A"],
    ["traffic-patterns", FLIGHT_TASK, "Traffic patterns", "AI.VI.B"],
    ["normal-takeoff", FLIGHT_TASK, "Normal takeoff and climb", "AI.VII.A"],
    ["normal-landing", FLIGHT_TASK, "Normal approach and landing", "AI.VII.B"],
    ["go-around", FLIGHT_TASK, "Go-around and rejected landing", "AI.VII.N"],
    ["postflight", FLIGHT_TASK, "After landing, parking and securing", "AI.XIV.A"],

    // Slow flight, stalls and spins
    ["slow-flight", FLIGHT_TASK, "Maneuvering during slow flight", "AI.X.A"],
    ["flight-characteristics", FLIGHT_TASK, "Configuration and airspeed demonstration", "AI.X.B"],
    ["power-off-stalls", FLIGHT_TASK, "Power-off stalls", "AI.X.C"],
    ["power-on-stalls", FLIGHT_TASK, "Power-on stalls", "AI.X.D"],
    ["accelerated-stalls", FLIGHT_TASK, "Accelerated stalls", "AI.X.E"],
    ["cross-controlled-stall", FLIGHT_TASK, "Cross-controlled stall demonstration", "AI.X.F"],
    ["trim-stall", FLIGHT_TASK, "Elevator trim stall demonstration", "AI.X.G"],
    ["secondary-stall", FLIGHT_TASK, "Secondary stall demonstration", "AI.X.H"],
    ["spins", FLIGHT_TASK, "Spin awareness and spins", "AI.X.I"],
    ["spin-signoff", REGULATORY, "CFI spin training sign-off", "§ 61.183", "instructorSpinTraining"],

    // Maneuvers and landings
    ["ground-reference", FLIGHT_TASK, "Ground reference maneuvers", "AI.IX.E"],
    ["steep-turns", FLIGHT_TASK, "Steep turns", "AI.IX.A"],
    ["steep-spiral", FLIGHT_TASK, "Steep spiral", "AI.IX.B"],
    ["chandelles", FLIGHT_TASK, "Chandelles", "AI.IX.C"],
    ["lazy-eights", FLIGHT_TASK, "Lazy eights", "AI.IX.D"],
    ["eights-on-pylons", FLIGHT_TASK, "Eights on pylons", "AI.IX.F"],
    ["soft-takeoff", FLIGHT_TASK, "Soft-field takeoff and climb", "AI.VII.C"],
    ["soft-landing", FLIGHT_TASK, "Soft-field approach and landing", "AI.VII.D"],
    ["short-takeoff", FLIGHT_TASK, "Short-field takeoff and climb", "AI.VII.E"],
    ["short-landing", FLIGHT_TASK, "Short-field approach and landing", "AI.VII.F"],
    ["slip", FLIGHT_TASK, "Slip to a landing", "AI.VII.M"],
    ["power-off-180", FLIGHT_TASK, "Power-off 180° accuracy landing", "AI.VII.O"],

    // Instruments and emergencies
    ["instrument-level", FLIGHT_TASK, "Straight-and-level on instruments", "AI.XI.A"],
    ["instrument-climbs", FLIGHT_TASK, "Constant-speed climbs on instruments", "AI.XI.B"],
    ["instrument-descents", FLIGHT_TASK, "Constant-speed descents on instruments", "AI.XI.C"],
    ["instrument-turns", FLIGHT_TASK, "Turns to headings on instruments", "AI.XI.D"],
    ["unusual-attitudes", FLIGHT_TASK, "Recovery from unusual attitudes", "AI.XI.E"],
    ["malfunctions", FLIGHT_TASK, "Systems and equipment malfunctions", "AI.XII.C"],
    ["emergency-descent", FLIGHT_TASK, "Emergency descent", "AI.XII.A"],
    ["emergency-landing", FLIGHT_TASK, "Emergency approach and landing", "AI.XII.B"],
    ["survival-gear", GROUND_TASK, "Emergency equipment and survival gear", "AI.XII.D"],

    // Cross-country subjects and regulations
    ["weather", GROUND_TASK, "Weather information", "AI.III.C"],
    ["airspace", GROUND_TASK, "National Airspace System", "AI.II.G"],
    ["navigation-systems", GROUND_TASK, "Navigation systems and radar services", "AI.II.H"],
    ["flight-planning", GROUND_TASK, "Navigation and flight planning", "AI.II.I"],
    ["night-operations", GROUND_TASK, "Night operations", "AI.II.M"],
    ["oxygen", GROUND_TASK, "Supplemental oxygen", "AI.II.N"],
    ["pressurization", GROUND_TASK, "Pressurization", "AI.II.O"],
    ["regulations", GROUND_TASK, "14 CFR and publications", "AI.II.J"],
    ["pilot-qualifications", GROUND_TASK, "Pilot qualifications", "AI.III.A"],
    ["airworthiness", GROUND_TASK, "Airworthiness requirements", "AI.III.B"],
    ["endorsements", GROUND_TASK, "Endorsements and logbook entries", "AI.II.K"],

    // Tests
    ["knowledge-review", GROUND_LESSON, "Review of pilot knowledge areas", "§ 61.185(a)(2)"],
    ["knowledge-signoff", REGULATORY, "CFI knowledge test sign-off", "§ 61.183", "instructorKnowledgeTest"],
    ["knowledge-test", REGULATORY, "CFI knowledge test passed", "§ 61.183"],
    ["missed-questions", REGULATORY, "CFI missed questions reviewed", "§ 61.39", "knowledgeTestDeficiencies"],
    ["pic-hours", REGULATORY, "15 hours as PIC in category and class", "§ 61.183"],
    ["mock-oral", GROUND_LESSON, "CFI mock oral exam"],
    ["mock-checkride", FLIGHT_LESSON, "CFI mock checkride"],
    ["prerequisites", REGULATORY, "CFI checkride prerequisites", "§ 61.39", "practicalTestPrerequisites"],
    ["checkride-signoff", REGULATORY, "CFI checkride sign-off", "§ 61.187", "instructorPracticalTest"],
    ["checkride", REGULATORY, "CFI checkride passed", "§ 61.183"],
  ],
});
