import { renderJpeg } from "./canvas";

const INK_COLOR = "#1F4E96";
const PRINT_COLOR = "#2D3748";
const SIGNATURE_PATH =
  "M10 70C40 10 62 0 52 40S20 120 18 96s50-46 62-46-8 24 6 18 16-20 20-16-2 18 8 14 14-18 18-14 0 16 18 8" +
  "M180 84l24-68c50-16 40 30-10 34 20 4 22 34 44 22s18-22 22-16-4 18 12 10 40-12 98-12";

/** The documents that the preview's camera and photo library show, by sample image name. */
export const SAMPLE_DOCUMENTS = {
  medical: {
    title: "Medical certificate",
    paperColor: "#FAF7EE",
    deskColor: "#7A5538",
    rows: { Class: "Third", Limitations: "Must wear corrective lenses", Examiner: "P. Lindqvist, MD" },
  },
  logbookPage: {
    title: "Pilot logbook",
    paperColor: "#E6F0DF",
    deskColor: "#39424E",
    rows: { Aircraft: "C172S  N172SP", Route: "KDVT - KCHD - KDVT", Remarks: "Steep turns, stalls, 6 landings" },
  },
  endorsement: {
    title: "Endorsement",
    paperColor: "#FFFFFF",
    deskColor: "#2F4A63",
    rows: { Regulation: "14 CFR 61.87(n)", Aircraft: "Cessna 172S", Limitations: "Crosswind up to 8 kt" },
  },
  studentPilotCert: {
    title: "Student pilot certificate",
    paperColor: "#DDEFEA",
    deskColor: "#8A6A4A",
    rows: { Number: "4821907", Ratings: "Student pilot", Limitations: "Carrying passengers is prohibited" },
  },
};

function drawText(context, text, x, y, font, color) {
  Object.assign(context, { font, fillStyle: color });
  context.fillText(text, x, y);
}

function drawSignature(context, x, y) {
  context.translate(x, y);
  Object.assign(context, { strokeStyle: INK_COLOR, lineWidth: 4, lineCap: "round", lineJoin: "round" });
  context.stroke(new Path2D(SIGNATURE_PATH));
}

function drawDocument(context, { title, paperColor, deskColor, rows }) {
  context.fillStyle = deskColor;
  context.fillRect(0, 0, 1200, 900);
  context.translate(90, 110);
  context.rotate(-0.03);
  Object.assign(context, { fillStyle: paperColor, shadowColor: "#00000088", shadowBlur: 30, shadowOffsetY: 12 });
  context.fillRect(0, 0, 1000, 700);
  context.shadowColor = "transparent";

  drawText(context, title.toUpperCase(), 60, 105, "bold 50px serif", PRINT_COLOR);
  context.fillRect(60, 130, 880, 4);
  Object.entries(rows).forEach(([label, value], index) => {
    const baseline = 240 + index * 110;
    drawText(context, value, 270, baseline, "italic 42px serif", INK_COLOR);
    drawText(context, label, 60, baseline, "30px sans-serif", PRINT_COLOR);
    context.fillRect(60, baseline + 24, 880, 1);
  });
  drawText(context, "SAMPLE", 60, 630, "bold 44px sans-serif", "#C5303088");
  drawSignature(context, 560, 540);
}

/** Resolves with the JPEG bytes of `imageName`: "signature", or a key of SAMPLE_DOCUMENTS. */
export function drawSampleImage(imageName) {
  if (imageName === "signature") return renderJpeg(420, 140, (context) => drawSignature(context, 20, 14));
  return renderJpeg(1200, 900, (context) => drawDocument(context, SAMPLE_DOCUMENTS[imageName]));
}
