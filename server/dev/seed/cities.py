"""The seeded cities. The people are fictional."""

from typing import NamedTuple

from aangan.models import Language


class Area(NamedTuple):
    name: str
    lat: float
    lng: float


class City(NamedTuple):
    name: str
    language: Language
    # A three-digit user number completes the phone number.
    phone_prefix: str
    areas: list[Area]
    homeowner_names: list[str]
    first_names: list[str]
    last_names: list[str]


CITIES = [
    City(
        name="Bengaluru",
        language=Language.KANNADA,
        phone_prefix="+919000001",
        areas=[
            Area("Koramangala", 12.9352, 77.6245),
            Area("HSR Layout", 12.9116, 77.6389),
            Area("BTM Layout", 12.9166, 77.6101),
            Area("Domlur", 12.9610, 77.6387),
        ],
        homeowner_names=["Ananya Rao", "Vikram Shetty", "Farah Khan", "Joseph Mathew"],
        first_names=["Lakshmi", "Manjula", "Ravi", "Shobha", "Imran", "Geetha", "Suresh"],
        last_names=["Gowda", "Naik", "Reddy", "Kumar"],
    ),
    City(
        name="Chennai",
        language=Language.TAMIL,
        phone_prefix="+919000002",
        areas=[
            Area("Adyar", 13.0012, 80.2565),
            Area("Mylapore", 13.0368, 80.2676),
            Area("T. Nagar", 13.0418, 80.2341),
            Area("Saidapet", 13.0213, 80.2231),
        ],
        homeowner_names=["Priya Raman", "Karthik Sundar", "Ayesha Basheer", "Daniel Raj"],
        first_names=["Selvi", "Murugan", "Kavitha", "Senthil", "Mary", "Arun", "Devi"],
        last_names=["Kumar", "Rajan", "Mani", "Velu"],
    ),
    City(
        name="Mumbai",
        language=Language.MARATHI,
        phone_prefix="+919000003",
        areas=[
            Area("Andheri West", 19.1364, 72.8296),
            Area("Vile Parle", 19.0990, 72.8440),
            Area("Jogeshwari", 19.1349, 72.8488),
            Area("Andheri East", 19.1136, 72.8697),
        ],
        homeowner_names=["Neha Kulkarni", "Rohan Mehta", "Zoya Merchant", "Kevin Pinto"],
        first_names=["Sunita", "Ganesh", "Asha", "Salim", "Rekha", "Santosh", "Vaishali"],
        last_names=["Patil", "Jadhav", "More", "Pawar"],
    ),
    City(
        name="Delhi",
        language=Language.PUNJABI,
        phone_prefix="+919000004",
        areas=[
            Area("Lajpat Nagar", 28.5677, 77.2433),
            Area("Hauz Khas", 28.5494, 77.2001),
            Area("Kalkaji", 28.5400, 77.2590),
            Area("Malviya Nagar", 28.5339, 77.2110),
        ],
        homeowner_names=["Simran Kaur", "Amit Khanna", "Sana Siddiqui", "Meera Sethi"],
        first_names=["Pooja", "Ramesh", "Savita", "Deepak", "Shabana", "Manoj", "Anita"],
        last_names=["Singh", "Kumar", "Pal", "Rawat"],
    ),
]
